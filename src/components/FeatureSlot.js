import { createContext, Fragment, use } from 'react';

export const FeaturesContext = createContext([]);

/**
 * Renders the component that each feature declares under `slots[name]`, passing it the other props.
 * A screen can thereby show another feature's part without importing that feature.
 * `separator` goes before each of them.
 */
export function FeatureSlot({ name, separator, ...slotProps }) {
  return use(FeaturesContext).map(({ slots }, index) => {
    const SlotComponent = slots?.[name];
    return (
      SlotComponent && (
        <Fragment key={index}>
          {separator}
          <SlotComponent {...slotProps} />
        </Fragment>
      )
    );
  });
}
