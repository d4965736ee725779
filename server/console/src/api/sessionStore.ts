import {useSyncExternalStore} from 'react';
import type {Schemas} from './apiTypes';

type Session = Schemas['SignInResult'];

const STORAGE_KEY = 'pahiya.console.session';

/** Reads storage on each call, because another tab may have rotated the tokens. */
export function getSession(): Session | null {
  return JSON.parse(readSessionText());
}

export function setSession(session: Session | null): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  // The browser sends this event only to the other tabs.
  window.dispatchEvent(new Event('storage'));
}

export function useSession(): Session | null {
  return JSON.parse(useSyncExternalStore(subscribe, readSessionText));
}

function readSessionText(): string {
  return localStorage.getItem(STORAGE_KEY) ?? 'null';
}

function subscribe(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
