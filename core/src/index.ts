// What the engine runs is kept in files without schemas, so that its threads start without loading zod.
export * from './access';
export * from './alerts';
export * from './errors';
export * from './limits';
export * from './market';
export * from './match';
export * from './maths/breaks';
export * from './maths/outcome';
export * from './maths/series';
export * from './maths/statistics';
export * from './presets';
export * from './refusal';
export * from './shape';
export * from './symbolIds';
export * from './time';
