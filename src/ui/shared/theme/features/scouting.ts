export const pitchColors = {
  grass: '#065F46',
  stripe: '#046C4E',
  line: 'rgba(255, 255, 255, 0.22)',
  target: '#047857',
};

export const scoutingSizes = {
  markerHeight: 64,
  markerWidth: 84,
  candidateWidth: 96,
  candidateHeight: 100,
};
