import { useQuery } from '@tanstack/react-query';

import type { AnalyzerAvailability } from '../../services/paid/analyzer';
import { useServices } from '../shared/services-context';

/** Returns undefined until the system has answered. */
export function useAnalyzerAvailability(): AnalyzerAvailability | undefined {
  const { analyzer } = useServices();
  return useQuery({ queryKey: ['analyzer-availability'], queryFn: () => analyzer.getAvailability() }).data;
}
