import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ExportStatus } from '@/store/types';

import { useToday } from '../display/DisplayProvider';
import { useLog } from '../log/LogProvider';
import { BACKUPS } from '../log/refresh';

export function useExportStatus(): UseQueryResult<ExportStatus> {
  return useQuery({ queryKey: [BACKUPS, 'status', useToday()], queryFn: useLog().exportStatus });
}
