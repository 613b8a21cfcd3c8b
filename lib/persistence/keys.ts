export const KEY_PREFIX = 'kurrasa:';
