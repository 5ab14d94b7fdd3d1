export const pitchColors = {
  grass: '#065F46',
  stripe: '#046C4E',
  line: 'rgba(255, 255, 255, 0.22)',
  target: '#047857',
};

export const scoutingSizes = {
  markerHeight: 64,
  markerWidth: 84,
  /** From the avatar's bottom left to its rating badge's. */
  ratingOffset: 26,
  /** Holds five lines of markers. */
  fullSizePitchHeight: 350,
  thumbnailWidth: 92,
  thumbnailHeight: 112,
  candidateWidth: 96,
  candidateHeight: 100,
  imageWidth: 360,
  imageAspectRatio: 2 / 3,
};
