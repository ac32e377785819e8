declare module '*.png' {
  const image: import('react-native').ImageSourcePropType;
  export default image;
}

// A fresh clone is type-checked before this file has been generated.
declare module '*/generated/licences.json' {
  const licences: { packages: string[]; text: string }[];
  export default licences;
}
