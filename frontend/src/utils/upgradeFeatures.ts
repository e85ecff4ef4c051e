export type UpgradeFeature =
  | 'likes'
  | 'visitors'
  | 'hideProfile'
  | 'hideVisits'
  | 'advancedSearch'
  | 'calls'
  | 'readReceipts'
  | 'images'
  | 'city'
  | 'noAds';
