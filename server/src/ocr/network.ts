import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';

/** Runs on one picture given as colour planes, and answers with each named output, flattened. */
export type Network<Output extends string> = (
  planes: Float32Array,
  width: number,
  height: number,
) => Promise<Record<Output, Float32Array>>;

export type Finder = Network<'windows'>;
export type StripReader = Network<'classes' | 'phases' | 'geometry' | 'whole'>;

export interface Networks {
  finder: Finder;
  stripReader: StripReader;
}

async function load<Output extends string>(file: string): Promise<Network<Output>> {
  const session = await InferenceSession.create(await readFile(file));
  return async (planes, width, height) => {
    const outputs = await session.run({ pixels: new Tensor('float32', planes, [1, 3, height, width]) });
    const named = Object.entries(outputs).map(([name, tensor]) => [name, tensor.data]);
    return Object.fromEntries(named) as Record<Output, Float32Array>;
  };
}

export async function loadNetworks(folder: string): Promise<Networks> {
  // One core for reading leaves the other to the server's requests.
  env.wasm.numThreads = 1;
  return {
    finder: await load(join(folder, 'finder.onnx')),
    stripReader: await load(join(folder, 'reader.onnx')),
  };
}
