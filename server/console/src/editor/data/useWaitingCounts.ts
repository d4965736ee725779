import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {apiClient, readData} from '../../api/apiClient';
import type {Schemas} from '../../api/apiTypes';

const POLL_INTERVAL_MS = 30_000;

export function useWaitingCounts(): UseQueryResult<Schemas['StaffDashboard']> {
  return useQuery({
    queryKey: ['dashboard'],
    queryFn: () => readData(apiClient.GET('/staff/dashboard')),
    refetchInterval: POLL_INTERVAL_MS,
  });
}
