import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '../types/routes';

/** A phone's links hold nothing before the route. */
export const ADDRESS_OPTIONS: Partial<LinkingOptions<StackRoutes>> = {};

/** A phone's Back needs no history. */
export const ONBOARDING_LINKING: LinkingOptions<StackRoutes> | undefined = undefined;
