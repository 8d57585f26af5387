import { Builder, ByteBuffer } from 'flatbuffers';

// Field indices and enum values of tensorflow/compiler/mlir/lite/schema/schema.fbs.
const MODEL = { version: 0, operatorCodes: 1, subgraphs: 2, buffers: 4 };
const SUBGRAPH = { tensors: 0, inputs: 1, outputs: 2, operators: 3 };
const OPERATOR_CODE = { deprecatedBuiltinCode: 0, customCode: 1, version: 2, builtinCode: 3 };
const OPERATOR = { codeIndex: 0, inputs: 1, outputs: 2, optionsType: 3, options: 4, custom: 5 };
const TENSOR = { shape: 0, type: 1, buffer: 2 };
const BUFFER = { data: 0 };
const OPTIONS = { strideWidth: 1, strideHeight: 2 };
const SCHEMA_VERSION = 3;
const TENSOR_TYPE_INT32 = 2;
const TRANSPOSE_CONV = { code: 67, optionsType: 49, versionWithBias: 3 };

const CUSTOM_OPERATOR_NAME = 'Convolution2DTransposeBias';
const TENSOR_DATA_ALIGNMENT = 16;

type Fields = Record<number, number>;

/** Reads the fields of tables by index. Tables and vectors are positions in the file. */
function createReader(bytes: Uint8Array) {
  const buffer = new ByteBuffer(bytes);
  const getFieldOffset = (table: number, field: number) => buffer.__offset(table, 4 + 2 * field);
  const locateField = (table: number, field: number) => table + getFieldOffset(table, field);
  const locateElements = (table: number, field: number, elementBytes = 4) => {
    const position = locateField(table, field);
    const length = (buffer.__vector_len(position) * elementBytes) / 4;
    return Array.from({ length }, (_, index) => buffer.__vector(position) + 4 * index);
  };
  return {
    root: buffer.__indirect(0),
    getVector: (table: number, field: number) => buffer.__indirect(locateField(table, field)),
    getInteger: (table: number, field: number) =>
      getFieldOffset(table, field) && buffer.readInt32(locateField(table, field)),
    getString: (table: number, field: number) =>
      getFieldOffset(table, field) ? buffer.__string(locateField(table, field)) : null,
    getTables: (table: number, field: number) =>
      locateElements(table, field).map((position) => buffer.__indirect(position)),
    getIntegers: (table: number, field: number, elementBytes?: number) =>
      locateElements(table, field, elementBytes).map((position) => buffer.readInt32(position)),
  };
}

function addTable(builder: Builder, integers: Fields, offsets: Fields = {}): number {
  builder.startObject(Math.max(...Object.keys({ ...integers, ...offsets }).map(Number)) + 1);
  // The format is little-endian, so a small int32 also reads correctly as a byte field.
  for (const [field, value] of Object.entries(integers)) builder.addFieldInt32(+field, value, 0);
  for (const [field, value] of Object.entries(offsets)) builder.addFieldOffset(+field, value, 0);
  return builder.endObject();
}

function addVector(builder: Builder, method: 'addInt32' | 'addOffset', values: number[]): number {
  builder.startVector(4, values.length, 4);
  for (const value of values.toReversed()) builder[method](value);
  return builder.endVector();
}

/** Copies a whole file into `builder`. Returns the map from a file position to a builder offset. */
function embedFile(builder: Builder, bytes: Uint8Array): (position: number) => number {
  builder.prep(TENSOR_DATA_ALIGNMENT, bytes.length);
  for (const byte of bytes.toReversed()) builder.writeInt8(byte);
  const startOffset = builder.offset();
  return (position) => startOffset - position;
}

/**
 * Returns the segmentation model with the builtin TRANSPOSE_CONV in place of MediaPipe's custom
 * operator, which stock TensorFlow Lite rejects. The new root refers to the tables of the embedded
 * original, so only the tables that change need a schema.
 */
export function replaceCustomOperator(modelBytes: Uint8Array): Uint8Array {
  const reader = createReader(modelBytes);
  const [subgraph] = reader.getTables(reader.root, MODEL.subgraphs);
  const codes = reader.getTables(reader.root, MODEL.operatorCodes);
  const buffers = reader.getTables(reader.root, MODEL.buffers);
  const tensors = reader.getTables(subgraph, SUBGRAPH.tensors);
  const operators = reader.getTables(subgraph, SUBGRAPH.operators);

  const codeIndex = codes.findIndex(
    (code) => reader.getString(code, OPERATOR_CODE.customCode) === CUSTOM_OPERATOR_NAME,
  );
  if (codeIndex < 0) throw new Error(`modelBytes has no ${CUSTOM_OPERATOR_NAME} operator`);
  const operatorIndex = operators.findIndex(
    (operator) => reader.getInteger(operator, OPERATOR.codeIndex) === codeIndex,
  );
  const operator = operators[operatorIndex];
  const [input, weights, bias] = reader.getIntegers(operator, OPERATOR.inputs);
  const [output] = reader.getIntegers(operator, OPERATOR.outputs);
  // The first option is the padding. It is SAME, which is the builtin operator's default.
  const [, strideWidth, strideHeight] = reader.getIntegers(operator, OPERATOR.custom, 1);
  const outputShape = Int32Array.from(reader.getIntegers(tensors[output], TENSOR.shape));

  const builder = new Builder();
  const getOffset = embedFile(builder, modelBytes);
  const addTableVector = (tables: number[], index: number, newTable: number) =>
    addVector(builder, 'addOffset', tables.map(getOffset).toSpliced(index, 1, newTable));

  // TRANSPOSE_CONV takes its output shape as one more constant tensor.
  const shapeData = builder.createByteVector(new Uint8Array(outputShape.buffer));
  const shapeBuffer = addTable(builder, {}, { [BUFFER.data]: shapeData });
  const shapeTensor = addTable(
    builder,
    { [TENSOR.type]: TENSOR_TYPE_INT32, [TENSOR.buffer]: buffers.length },
    { [TENSOR.shape]: addVector(builder, 'addInt32', [outputShape.length]) },
  );
  const newCode = addTable(builder, {
    [OPERATOR_CODE.deprecatedBuiltinCode]: TRANSPOSE_CONV.code,
    [OPERATOR_CODE.builtinCode]: TRANSPOSE_CONV.code,
    [OPERATOR_CODE.version]: TRANSPOSE_CONV.versionWithBias,
  });
  const newOperator = addTable(
    builder,
    { [OPERATOR.codeIndex]: codeIndex, [OPERATOR.optionsType]: TRANSPOSE_CONV.optionsType },
    {
      [OPERATOR.inputs]: addVector(builder, 'addInt32', [tensors.length, weights, input, bias]),
      [OPERATOR.outputs]: addVector(builder, 'addInt32', [output]),
      [OPERATOR.options]: addTable(builder, {
        [OPTIONS.strideWidth]: strideWidth,
        [OPTIONS.strideHeight]: strideHeight,
      }),
    },
  );
  const subgraphOffsets = {
    [SUBGRAPH.tensors]: addTableVector(tensors, tensors.length, shapeTensor),
    [SUBGRAPH.inputs]: getOffset(reader.getVector(subgraph, SUBGRAPH.inputs)),
    [SUBGRAPH.outputs]: getOffset(reader.getVector(subgraph, SUBGRAPH.outputs)),
    [SUBGRAPH.operators]: addTableVector(operators, operatorIndex, newOperator),
  };
  const modelOffsets = {
    [MODEL.operatorCodes]: addTableVector(codes, codeIndex, newCode),
    [MODEL.subgraphs]: addVector(builder, 'addOffset', [addTable(builder, {}, subgraphOffsets)]),
    [MODEL.buffers]: addTableVector(buffers, buffers.length, shapeBuffer),
  };
  builder.finish(addTable(builder, { [MODEL.version]: SCHEMA_VERSION }, modelOffsets), 'TFL3');
  return builder.asUint8Array();
}
