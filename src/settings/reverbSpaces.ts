interface ReverbSpace {
  decaySec: number;
  damping: number;
  preDelayMs: number;
}

/** A space's key is both its stored id and its displayed name. */
export const REVERB_SPACES = {
  Room: { decaySec: 0.6, damping: 0.5, preDelayMs: 5 },
  Studio: { decaySec: 0.9, damping: 0.4, preDelayMs: 10 },
  Chamber: { decaySec: 1.4, damping: 0.35, preDelayMs: 15 },
  Hall: { decaySec: 2.2, damping: 0.35, preDelayMs: 25 },
  Church: { decaySec: 4, damping: 0.3, preDelayMs: 35 },
  Cave: { decaySec: 7, damping: 0.55, preDelayMs: 60 },
  Plate: { decaySec: 1.8, damping: 0.1, preDelayMs: 0 },
} satisfies Record<string, ReverbSpace>;

export type ReverbChoice = 'Off' | keyof typeof REVERB_SPACES;

export const REVERB_CHOICES = ['Off', ...Object.keys(REVERB_SPACES)] as ReverbChoice[];
