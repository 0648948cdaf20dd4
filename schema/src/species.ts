/** The pack record for a bird or plant. */
import { z } from 'zod';

import { idSchema, monthSchema, translationSchema } from './primitives';
import { searchFieldsSchema } from './searchKeys';

export const speciesSchema = z.object({
  id: idSchema,
  kind: z.enum(['bird', 'plant']),
  nameJa: z.string(),
  nameKana: z.string(),
  nameEn: translationSchema,
  scientificName: z.string(),
  family: z.string(),
  familyEn: translationSchema,
  sizeCm: z.number().positive().nullish(),
  seasonMonths: z.array(monthSchema),
  /** Japanese habitat names; `park.json` holds their translations. */
  habitats: z.array(z.string()),
  areaIds: z.array(idSchema),
  description: z.string(),
  descriptionEn: translationSchema,
  photoIds: z.array(idSchema),
  callIds: z.array(idSchema),
  externalTaxonId: z.int().nullish(),
  ...searchFieldsSchema.shape,
});

export type Species = z.infer<typeof speciesSchema>;
export type SpeciesKind = Species['kind'];
