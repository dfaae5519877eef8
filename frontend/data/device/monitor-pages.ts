import type { Device } from './ports';

/** They are made for a laptop, so a phone turns a monitor away. */
export const openMonitorPages: Device['openMonitorPages'] = undefined;
