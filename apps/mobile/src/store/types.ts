import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Api } from '@/lib/api/client';
import type { Entries } from '@/lib/entries/types';
import type { Files } from '@/lib/files/types';
import type { Turns } from '@/lib/turns';
import type { rootReducer } from './reducer';

/** What thunks use of the outside. Handing it in lets a test run several phones in one process. */
export type Outside = { entries: Entries; files: Files; api: Api; now(): number; newId(): string };
export type Services = Outside & { diskTurns: Turns };

export type AppState = ReturnType<typeof rootReducer>;
export type Thunk<Result = void> = ThunkAction<Result, AppState, Services, UnknownAction>;
export type Dispatch = ThunkDispatch<AppState, Services, UnknownAction>;
export type AppStore = { dispatch: Dispatch; getState(): AppState; subscribe(listener: () => void): () => void };
