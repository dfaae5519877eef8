// What a direct call says of the device that makes it, all of which is optional.
import { instantOf, type Operation } from '@csc/domain';

export interface Device {
  readonly deviceId?: string | null;
  readonly deviceTime?: string | null;
}

/** The call is being made right now, so the error of the device's clock is plain to see. */
export function deviceFieldsOf(
  device: Device,
  knownId: string,
  now: number,
): Pick<Operation, 'deviceId' | 'deviceTime' | 'clockOffsetMs'> {
  const deviceTime = device.deviceTime ?? new Date(now).toISOString();
  return {
    deviceId: device.deviceId ?? knownId,
    deviceTime,
    clockOffsetMs: now - instantOf(deviceTime),
  };
}
