export { PaywallScreen as default } from '@/features/pro/PaywallScreen';
