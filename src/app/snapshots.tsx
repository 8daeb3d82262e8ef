export { SnapshotsScreen as default } from '@/features/snapshots/SnapshotsScreen';
