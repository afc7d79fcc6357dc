export const SOUND_FILES: Record<'bell' | 'siren', number> = {
  bell: require('../../../assets/sounds/watch_bell.wav'),
  siren: require('../../../assets/sounds/anchor_siren.wav'),
};
