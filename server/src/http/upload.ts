import type { ErrorCode } from '@core/api/errors';
import { Refusal } from '@core/refusal';
import type { MultipartFields } from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { invalidInput } from './errors';

export interface UploadLimit {
  maxBytes: number;
  refusal: ErrorCode;
}

/** On disk until the answer is sent, so that many uploads at once take little memory. */
export interface UploadedFile {
  path: string;
  name: string;
}

/** Room for the text fields and the boundaries around the file. */
const ENVELOPE_BYTES = 64 * 1024;

export async function receiveUpload<Fields extends z.ZodObject>(
  request: FastifyRequest,
  schema: Fields,
  { maxBytes, refusal }: UploadLimit,
  folder: string,
): Promise<{ fields: z.output<Fields>; file: UploadedFile | undefined }> {
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw new Refusal(refusal);
  const limits = { fileSize: maxBytes, files: 1, fields: 20, fieldSize: 16 * 1024 };
  const { files, values } = await request
    .saveRequestFiles({ tmpdir: folder, limits })
    .catch((cause: unknown) => {
      const error = cause as FastifyError;
      if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw new Refusal(refusal);
      // Only a failed system call, such as a write to a full disk, is the server's fault.
      throw 'syscall' in error ? error : new Refusal('invalid');
    });

  const texts = Object.entries(values as MultipartFields).flatMap(([name, part]) =>
    part && 'value' in part && part.value !== '' ? [[name, part.value]] : [],
  );
  const fields = schema.safeParse(Object.fromEntries(texts));
  if (!fields.success) throw invalidInput(fields.error);
  return { fields: fields.data, file: files[0] && { path: files[0].filepath, name: files[0].filename } };
}

export function requiredFile(file: UploadedFile | undefined): UploadedFile {
  if (!file) throw new Refusal('invalid', { field: 'file', problem: 'required' });
  return file;
}
