import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Camera } from './useCamera';
import type { Paging } from './useMoveGesture';

/** A phone is worked by touch alone. */
export function useMouseAndKeys(_stage: RefObject<View | null>, _camera: Camera, _paging: Paging): void {}
