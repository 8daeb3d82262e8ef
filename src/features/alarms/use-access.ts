import { useQuery, useQueryClient } from '@tanstack/react-query';

import { notifications } from '@/platform/notifications';
import type { Access } from '@/platform/notifications/types';
import { showError } from '@/ui/toast';

export const ACCESS = ['notifications'];

/** `Alarms` reads it again on each return, since it is changed in the system's settings. */
export function useAccess(): Access | undefined {
  return useQuery({ queryKey: ACCESS, queryFn: notifications.access, staleTime: 0 }).data;
}

export function useImproveAccess(): (access: Access) => Promise<void> {
  const client = useQueryClient();
  return async (access) => {
    await notifications.improve(access).catch(showError);
    await client.invalidateQueries({ queryKey: ACCESS });
  };
}
