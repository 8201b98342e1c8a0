import '../disableTelemetry.js';
import { readFile } from 'node:fs/promises';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { optimizeModel } from './optimizeModel.js';

const CHANNEL_COUNT = 3;

// Parallelism comes from the worker pool. Memory patterns only help when input shapes repeat.
const SESSION_OPTIONS = { intraOpNumThreads: 1, enableMemPattern: false };

/** Both PP-OCR models take three color planes scaled to -1..1. Each plane gets the same gray values. */
export function createInputTensor({ pixels, width, height }) {
  const values = new Float32Array(CHANNEL_COUNT * pixels.length);
  for (let index = 0; index < pixels.length; index += 1) values[index] = pixels[index] / 127.5 - 1;
  for (let channel = 1; channel < CHANNEL_COUNT; channel += 1) {
    values.copyWithin(channel * pixels.length, 0, pixels.length);
  }
  return new Tensor('float32', values, [1, CHANNEL_COUNT, height, width]);
}

/** Loads an ONNX file and returns a function from a bitmap to the model's output tensor. */
export async function loadModel(modelPath) {
  const session = await InferenceSession.create(optimizeModel(await readFile(modelPath)), SESSION_OPTIONS);
  return async function runModel(bitmap) {
    const outputs = await session.run({ [session.inputNames[0]]: createInputTensor(bitmap) });
    return outputs[session.outputNames[0]];
  };
}
