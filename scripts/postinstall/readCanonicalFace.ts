import { PbfReader } from 'pbf';

// Field numbers of MediaPipe's GeometryPipelineMetadata and Mesh3d messages.
const CANONICAL_MESH_FIELD = 1;
const VERTEX_BUFFER_FIELD = 3;
const INDEX_BUFFER_FIELD = 4;
/** x, y, z, u and v. */
const VERTEX_STRIDE = 5;

export interface CanonicalFace {
  /** x right, y down and z toward the viewer for each landmark, in centimetres. */
  points: number[];
  /** Ordered from back to front, because Skia has no depth buffer. */
  triangleIndices: number[];
}

/** Decodes the neutral face of the landmark model from a GeometryPipelineMetadata message. */
export function readCanonicalFace(metadataBytes: Uint8Array): CanonicalFace {
  const vertexBuffer: number[] = [];
  const indexBuffer: number[] = [];
  const reader = new PbfReader(metadataBytes);
  const readMeshField = (field: number) => {
    if (field === VERTEX_BUFFER_FIELD) reader.readPackedFloat(vertexBuffer);
    if (field === INDEX_BUFFER_FIELD) reader.readPackedVarint(indexBuffer);
  };
  reader.readFields((field) => {
    if (field === CANONICAL_MESH_FIELD) reader.readMessage(readMeshField, null);
  }, null);

  const points = splitIntoChunks(vertexBuffer, VERTEX_STRIDE).map(([x, y, z]) => [x, -y, z]);
  const sumDepths = (triangle: number[]) =>
    triangle.reduce((sum, index) => sum + points[index][2], 0);
  return {
    points: points.flat().map((value) => Number(value.toFixed(2))),
    triangleIndices: splitIntoChunks(indexBuffer, 3)
      .sort((first, second) => sumDepths(first) - sumDepths(second))
      .flat(),
  };
}

function splitIntoChunks(values: number[], chunkLength: number): number[][] {
  return Array.from({ length: values.length / chunkLength }, (_, index) =>
    values.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}
