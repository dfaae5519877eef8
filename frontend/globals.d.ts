/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.wasm' {
  const address: string;
  export default address;
}
