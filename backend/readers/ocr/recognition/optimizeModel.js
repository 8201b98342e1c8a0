// The PP-OCRv4 files follow most convolutions with eight arithmetic nodes, which together cost as much as the
// convolutions. This module replaces them with equivalent operators that ONNX Runtime fuses into convolutions.
import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  TensorProto_DataType as DataType,
  ModelProtoSchema,
  NodeProtoSchema,
} from 'onnx-buf';

function createNode(opType, input, output, floatAttributes = {}) {
  const attribute = Object.entries(floatAttributes).map(([name, value]) => ({
    name,
    type: AttributeType.FLOAT,
    f: value,
  }));
  return create(NodeProtoSchema, { opType, input, output, attribute });
}

function createConstantVector(name, length, value) {
  const tensor = { dataType: DataType.FLOAT, dims: [BigInt(length)], floatData: Array(length).fill(value) };
  const attribute = [{ name: 'value', type: AttributeType.TENSOR, t: tensor }];
  return create(NodeProtoSchema, { opType: 'Constant', output: [name], attribute });
}

function isConstant({ opType }) {
  return opType === 'Constant';
}

function startsWithOperators(nodes, opTypes) {
  return opTypes.every((opType, index) => nodes[index]?.opType === opType);
}

/** Rewrites `x * Clip(x + 3, 0, 6) / 6` as `x * HardSigmoid(x)`. */
function rewriteHardSwish([add, clip, , divide]) {
  const [source] = add.input;
  return [
    createNode('HardSigmoid', [source], clip.output, { alpha: 1 / 6, beta: 0.5 }),
    createNode('Mul', [source, ...clip.output], divide.output),
  ];
}

/** Rewrites `scale * x + bias`, whose operands are scalars, as a batch normalization. */
function rewriteScaleAndBias([multiply, add], channelCount, tensorsByName) {
  const readScalar = (name) => Buffer.from(tensorsByName.get(name).rawData).readFloatLE();
  const [scaleName, source] = multiply.input;
  const [, biasName] = add.input;
  const parameters = { scale: readScalar(scaleName), bias: readScalar(biasName), mean: 0, variance: 1 };
  const vectors = Object.entries(parameters).map(([name, value]) =>
    createConstantVector(`${add.output[0]}.${name}`, channelCount, value),
  );
  const input = [source, ...vectors.flatMap(({ output }) => output)];
  return [...vectors, createNode('BatchNormalization', input, add.output, { epsilon: 0 })];
}

/** Relies on the node order of the PP-OCRv4 files, in which each pattern directly follows its convolution. */
function rewriteNodes(nodes) {
  const constants = nodes.filter(isConstant);
  const tensorsByName = new Map(constants.map(({ output, attribute }) => [output[0], attribute[0].t]));
  const queue = nodes.filter((node) => !isConstant(node));
  const rewritten = [];
  let channelCount = 0;

  while (queue.length > 0) {
    const [{ opType, input }] = queue;
    if (opType === 'Conv') channelCount = Number(tensorsByName.get(input[1]).dims[0]);

    if (startsWithOperators(queue, ['Add', 'Clip', 'Mul', 'Div'])) {
      rewritten.push(...rewriteHardSwish(queue.splice(0, 4)));
    } else if (startsWithOperators(queue, ['Mul', 'Add']) && tensorsByName.has(input[0])) {
      rewritten.push(...rewriteScaleAndBias(queue.splice(0, 2), channelCount, tensorsByName));
    } else {
      rewritten.push(queue.shift());
    }
  }

  // ONNX Runtime logs a warning for each unused constant.
  const usedNames = new Set(rewritten.flatMap(({ input }) => input));
  return [...constants.filter(({ output }) => usedNames.has(output[0])), ...rewritten];
}

/** Takes the bytes of a PP-OCRv4 model, and returns those of a faster model with the same output. */
export function optimizeModel(modelBytes) {
  const model = fromBinary(ModelProtoSchema, modelBytes);
  model.graph.node = rewriteNodes(model.graph.node);
  return toBinary(ModelProtoSchema, model);
}
