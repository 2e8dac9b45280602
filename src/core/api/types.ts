import type { components } from './schema.gen';

export type Schemas = components['schemas'];

export type AreaId = Schemas['AreaId'];
export type Board = Schemas['Board'];
export type BoardType = Schemas['BoardType'];
export type Bounds = Schemas['Bounds'];
export type Departure = Schemas['Departure'];
export type Disruption = Schemas['Disruption'];
export type Journey = Schemas['Journey'];
export type Leg = Schemas['Leg'];
export type LiftStatus = Schemas['LiftStatus'];
export type Line = Schemas['Line'];
export type Mode = Schemas['Mode'];
export type StepFree = Schemas['StepFree'];
export type Stop = Schemas['Stop'];
export type StopAccess = Schemas['StopAccess'];
export type StopIndex = Schemas['StopIndex'];
export type Trip = Schemas['Trip'];
export type TripStop = Schemas['TripStop'];
