import { deviceCode } from '@storelog/domain/deviceCode';

export function tabletName(deviceId: string | null | undefined): string {
  return deviceId ? `Tablet ${deviceCode(deviceId)}` : 'Tablet with no code';
}
