export const assistText = {
  suggest: 'Suggest from photo',
  reading: 'Reading the photo…',
  needsPhoto: 'Add a photo first. One that shows a label works best.',
  noSuggestions: 'No suggestions — fill in manually',
};
