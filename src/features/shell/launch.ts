import { readBoardAhead } from '../board/read-ahead';
import { Opening } from '../log/opening';

export const opening = new Opening(readBoardAhead);
