import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ExportStatus } from '@/store/types';

import { useToday } from '../log/DisplayProvider';
import { useLog } from '../log/LogProvider';

export function useExportStatus(): UseQueryResult<ExportStatus> {
  return useQuery({ queryKey: ['export-status', useToday()], queryFn: useLog().exportStatus });
}
