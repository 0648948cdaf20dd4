import { CREATE_PACK_INDEX } from './001PackIndex';
import { CREATE_WALK } from './002Walk';
import { CREATE_WALK_PROGRESS } from './003WalkProgress';
import { CREATE_GUIDANCE } from './004Guidance';
import { CREATE_SIGHTINGS } from './005Sightings';
import { CREATE_SURVEY_RESPONSES } from './006SurveyResponses';

/** `PRAGMA user_version` counts the applied scripts. Append only: never edit a released script. */
export const MIGRATIONS: readonly string[] = [
  CREATE_PACK_INDEX,
  CREATE_WALK,
  CREATE_WALK_PROGRESS,
  CREATE_GUIDANCE,
  CREATE_SIGHTINGS,
  CREATE_SURVEY_RESPONSES,
];
