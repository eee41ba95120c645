// expo-router/testing-library registers this matcher without declaring its type.
declare namespace jest {
  interface Matchers<R> {
    toHavePathname: (pathname: string) => R;
  }
}
