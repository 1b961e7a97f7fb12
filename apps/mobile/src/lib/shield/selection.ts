import { z } from 'zod';
import { parseJson } from './stored';
import type { ChooseApps, InstalledApp, Selection } from './types';

const idsSchema = z.array(z.string());

/** The apps in a token from Android or the preview. An iOS token is opaque and gives none. */
export const appIdsOf = (token: string | null | undefined): string[] => (token && parseJson(idsSchema, token)) || [];

export async function pickFromList(apps: InstalledApp[], choose: ChooseApps): Promise<Selection | null> {
  const chosen = await choose(apps);
  if (!chosen) return null;
  const ids = apps.map((app) => app.id).filter((id) => chosen.includes(id));
  return { token: JSON.stringify(ids.sort()), apps: ids.length, categories: 0, sites: 0 };
}
