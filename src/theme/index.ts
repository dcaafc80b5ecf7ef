export { colors } from './colors';
export * from './layout';
export { typography } from './typography';
