import * as z from 'zod/mini';

import { createTextSchema } from '../../i18n/textSchema';

export const maxNicknameLength = 16;

export const nicknameSchema = z.object({ nickname: createTextSchema(2, maxNicknameLength) });
