import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParameters = {
  Organ: undefined;
  Guide: undefined;
  Recordings: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<RouteParameters, Name>;
