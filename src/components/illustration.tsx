import { Image, type ImageProps } from 'expo-image';

const SOURCES = {
  cafe: require('../../assets/illustrations/cafe.png'),
  loft: require('../../assets/illustrations/loft.png'),
  villa: require('../../assets/illustrations/villa.png'),
};

type IllustrationName = keyof typeof SOURCES;

interface IllustrationProps {
  name: IllustrationName;
  style: ImageProps['style'];
}

export function Illustration({ name, style }: IllustrationProps) {
  return <Image source={SOURCES[name]} alt="" contentFit="cover" style={style} />;
}
