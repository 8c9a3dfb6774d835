export function createEmitter<Value>() {
  const handlers = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => handlers.forEach((handler) => handler(value)),
    subscribe: (handler: (value: Value) => void) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
