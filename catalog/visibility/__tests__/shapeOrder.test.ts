import { getModelViewBox } from '@/services/diagram/bounds';
import { listPieceFaces } from '@/services/diagram/partFaces';
import { formatFace } from '@/services/diagram/paths';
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

// A part picture is drawn with no compiled view, in the order of the part's shape.
describe('the order of the faces in a shape', () => {
  it.each(LIBRARY_PARTS)('is back to front for $name', ({ code }) => {
    const assembly = createAssembly([createPiece(code, [0, 0, 0])]);
    const frame = createFrame(getModelViewBox(assembly, 0));
    const paths = listPieceFaces(getPieces(assembly, 0)[0]).flatMap((face, faceIndex) =>
      formatFace(face).map(({ pathData }) => ({ pathData, faceIndex })),
    );

    const expected = renderReference(assembly, 0, frame, (_, faceIndex) => faceIndex);
    const actual = renderPaths(paths, frame, ({ faceIndex }) => faceIndex);

    expect(measureAgreement(expected, actual, frame)).toBeGreaterThanOrEqual(MIN_ACCURACY);
  });
});
