import * as v from 'valibot';

/** The fault panel's switches that the host carries out. The panel posts them beside the catalog. */
export const HostSwitchesSchema = v.object({
  slowLink: v.optional(v.boolean(), false),
  offline: v.optional(v.boolean(), false),
  ignoreRanges: v.optional(v.boolean(), false),
  httpError: v.optional(v.picklist(['none', '404', '503']), 'none'),
  damagedFile: v.optional(v.boolean(), false),
  newEdition: v.optional(v.boolean(), false),
});
export type HostSwitches = v.InferOutput<typeof HostSwitchesSchema>;

export const SWITCHES_NAME = 'switches';
export const FIXTURE_NAME = 'fixture.pdf';
