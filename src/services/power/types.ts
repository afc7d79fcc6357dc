export type Battery = {
  /** 0 to 100, or null where the system does not tell. */
  percent: number | null;
  charging: boolean;
};

export type Power = {
  battery(): Promise<Battery>;
  /** Whether Android's battery optimisation may hold the app back while the phone is locked. */
  isRestricted(): Promise<boolean>;
  openSettings(): Promise<void>;
};
