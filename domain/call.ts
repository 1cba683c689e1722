import type * as z from 'zod';

import type { Role } from './accounts/roles';

/** `user` needs a sign-in but no organisation; the two key kinds are checked by their own routes. */
export type Access = 'public' | 'user' | 'device_key' | 'integration_key' | Role;

/** One HTTP call: its validation, its types on both sides and its OpenAPI entry. */
export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** The lowest role that may make the call. */
  access: Access;
  query?: z.ZodObject;
  /** `'file'` is a request body of raw bytes. */
  body?: z.ZodType | 'file';
  /** `'file'` is a download. Without a response the call answers 204. */
  response?: z.ZodType | 'file';
  /** What a read depends on, or what a write changes. Open screens reload the reads that a write touches. */
  topics?: readonly string[];
  /** Response fields shown only once, and so left out when a repeated request is answered from its record. */
  secrets?: readonly string[];
}

export function defineCall<const C extends Call>(call: C): C {
  return call;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<C extends Call> = Record<ParamNames<C['path']>, string>;
export type QueryOf<C extends Call> = C extends { query: infer S extends z.ZodType } ? z.output<S> : undefined;
export type QueryInputOf<C extends Call> = C extends { query: infer S extends z.ZodType } ? z.input<S> : undefined;
export type BodyOf<C extends Call> = C extends { body: infer S extends z.ZodType } ? z.output<S> : undefined;
export type BodyInputOf<C extends Call> = C extends { body: infer S extends z.ZodType } ? z.input<S> : undefined;
export type ResponseOf<C extends Call> = C extends { response: infer S extends z.ZodType } ? z.output<S> : void;

export function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name]));
}
