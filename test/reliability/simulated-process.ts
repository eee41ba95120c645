import type { Services } from '@/services/services';

export type Effect = 'commit' | 'move' | 'render' | 'write' | 'copy' | 'addPhoto' | 'delete';

/** Runs before each effect. It can throw, which fails the effect, or terminate the process. */
export type EffectInterceptor = (effect: Effect) => void;

type EffectServices = Pick<Services, 'databases' | 'files' | 'photoLibrary' | 'photoRenderer'>;

/** After `terminate`, no call reaches the underlying services, and no asynchronous call settles. */
export function createSimulatedProcess(base: EffectServices, interceptEffect: EffectInterceptor) {
  const { databases, files, photoLibrary, photoRenderer } = base;
  let isTerminated = false;
  let resolveTermination: () => void;
  const termination = new Promise<void>((resolve) => (resolveTermination = resolve));

  function terminate() {
    isTerminated = true;
    resolveTermination();
  }

  function beginEffect(effect: Effect | null) {
    if (!isTerminated && effect !== null) interceptEffect(effect);
    return !isTerminated;
  }

  async function runEffect<Result>(effect: Effect | null, operation: () => Promise<Result>) {
    return beginEffect(effect) ? operation() : new Promise<never>(() => undefined);
  }

  const services: EffectServices = {
    databases: {
      executeSql: (name, sql, parameters) =>
        runEffect(sql === 'END' ? 'commit' : null, () =>
          databases.executeSql(name, sql, parameters),
        ),
    },
    files: {
      ...files,
      moveFile: (...uris) => runEffect('move', () => files.moveFile(...uris)),
      copyFile: (...uris) => runEffect('copy', () => files.copyFile(...uris)),
      writeBytes: (uri, bytes) => runEffect('write', () => files.writeBytes(uri, bytes)),
      deleteFile: (uri) => {
        if (beginEffect('delete')) files.deleteFile(uri);
      },
    },
    photoLibrary: { addPhoto: (uri) => runEffect('addPhoto', () => photoLibrary.addPhoto(uri)) },
    photoRenderer: {
      executeRender: (request) => runEffect('render', () => photoRenderer.executeRender(request)),
    },
  };

  return { services, terminate, termination, isTerminated: () => isTerminated };
}
