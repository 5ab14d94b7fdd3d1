import type { UseMutationResult } from '@tanstack/react-query';

export type Mutation<Variables = void, Data = unknown> = UseMutationResult<Data, Error, Variables>;
