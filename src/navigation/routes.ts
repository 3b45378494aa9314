import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type InstrumentParameters = { isOpenedByTap: boolean } | undefined;

export type RouteParameters = {
  Organ: InstrumentParameters;
  Guide: InstrumentParameters;
  Recordings: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<RouteParameters, Name>;
