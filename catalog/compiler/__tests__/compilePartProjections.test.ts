import { getModelViewBox } from '@/services/diagram/bounds';
import { getPieces } from '@/services/diagram/pieces';
import { LIBRARY_PARTS } from '@/services/partLibrary';
import {
  createFrame,
  measureAgreement,
  MIN_ACCURACY,
  renderPaths,
} from '@test/diagram/compareImages';
import { createAssembly, createPiece } from '@test/diagram/compilePieces';
import { renderReference } from '@test/diagram/referenceRenderer';

import { isFrontFace, listPieceFaces } from '../../projection/partFaces';
import { clipPartFace } from '../compilePartProjections';

describe('clipPartFace', () => {
  it.each(LIBRARY_PARTS)('leaves what the z-buffer shows of each face of $name', ({ code }) => {
    const assembly = createAssembly([createPiece(code, [0, 0, 0])]);
    const frame = createFrame(getModelViewBox(assembly, 0));
    const faces = listPieceFaces(getPieces(assembly, 0)[0]);
    const paths = faces.flatMap((face, faceIndex) =>
      clipPartFace(face, faces.filter(isFrontFace)).map(({ pathData }) => ({
        pathData,
        faceIndex,
      })),
    );

    const expected = renderReference(assembly, 0, frame, (_, faceIndex) => faceIndex);
    const actual = renderPaths(paths, frame, ({ faceIndex }) => faceIndex);

    expect(measureAgreement(expected, actual, frame)).toBeGreaterThanOrEqual(MIN_ACCURACY);
  });
});
