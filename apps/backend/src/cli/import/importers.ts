import { attendanceImporter } from './attendance';
import { classImporter } from './classes';
import { memberImporter } from './members';

export const IMPORTERS = {
  members: memberImporter,
  classes: classImporter,
  attendance: attendanceImporter,
};
export type ImportKind = keyof typeof IMPORTERS;
