// The conditions under which an access to the FF00 page is more than a load or a store, and so must go through the bus.

export const ALWAYS = 0x01;
export const OAM_DMA = 0x02;
export const VIDEO_OBSERVED = 0x04;
