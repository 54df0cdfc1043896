import { useQuery } from '@tanstack/react-query';

import { useDevice, useSession } from '../../context/AppContext';
import { useUserState } from '../../hooks/useUserState';
import { selectPinHash } from '../../store/selectors';

interface BiometricsStatus {
  /** The phone has a sensor with an enrolled face or finger. */
  isAvailable: boolean;
  isEnabled: boolean;
  refresh: () => Promise<unknown>;
}

export function useBiometrics(): BiometricsStatus {
  const { biometrics } = useDevice();
  const { privateSpace } = useSession();
  const { data, refetch } = useQuery({
    queryKey: ['biometrics', useUserState(selectPinHash)],
    queryFn: () => Promise.all([biometrics.isAvailable(), privateSpace.isBiometricsEnabled()]),
  });
  const [isAvailable = false, isEnabled = false] = data ?? [];
  return { isAvailable, isEnabled: isAvailable && isEnabled, refresh: refetch };
}
