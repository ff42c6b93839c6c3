import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {Text, View} from 'react-native';
import {STAMP_LABEL_COLORS, STAMP_METRICS} from '@constants/stampThemes';
import {fitSize} from '@domain/photo';
import StoredImage from '../basics/StoredImage';

// A stamp scales with its image, never with the phone's text size.
const StampText = props => <Text allowFontScaling={false} {...props} />;

function StampLabel({label, styles, shortEdge}) {
  return (
    <View style={styles.labelRow}>
      <View style={styles.label}>
        <MaterialDesignIcons
          aria-hidden
          name="tag"
          size={STAMP_METRICS.textSize * shortEdge}
          color={STAMP_LABEL_COLORS.textColor}
        />
        <StampText style={styles.labelText}>{label}</StampText>
      </View>
    </View>
  );
}

function StampLine({line: {strongText, text, markers}, styles, isOutline}) {
  return (
    <View style={styles.line}>
      {Boolean(strongText || text) && (
        <StampText style={[styles.text, isOutline && styles.outlineText]}>
          {strongText !== '' && (
            <StampText style={styles.strongText}>{strongText}</StampText>
          )}
          {strongText && text ? ` ${text}` : text}
        </StampText>
      )}
      {markers.map(marker => (
        <View
          key={marker}
          style={[styles.marker, isOutline && styles.invisible]}>
          <StampText style={styles.markerText}>{marker}</StampText>
        </View>
      ))}
    </View>
  );
}

function StampCompany({company, styles, shortEdge, isOutline, onLogoSettled}) {
  const logoSize = fitSize(company.logoAspectRatio, {
    width: STAMP_METRICS.logoMaxWidth * shortEdge,
    height: STAMP_METRICS.logoSize * shortEdge,
  });
  return (
    <View style={styles.company}>
      {company.logoPath && (
        <View style={logoSize}>
          {!isOutline && (
            <StoredImage
              path={company.logoPath}
              {...logoSize}
              contentFit="contain"
              onDisplay={onLogoSettled}
              onFailure={onLogoSettled}
            />
          )}
        </View>
      )}
      <StampText
        style={[
          styles.text,
          styles.companyText,
          isOutline && styles.outlineText,
        ]}>
        {company.name}
      </StampText>
    </View>
  );
}

/** Draws a stamp model. With `isOutline` it draws only the panel's text, in the outline colour. */
export default function StampContent({model, testID, ...props}) {
  const {styles, isOutline} = props;
  return (
    <View testID={testID} style={styles.stamp}>
      {model.label !== '' && !isOutline && (
        <StampLabel label={model.label} {...props} />
      )}
      <View style={styles.panel}>
        {model.lines.map(line => (
          <StampLine key={line.id} line={line} {...props} />
        ))}
        {model.company && <StampCompany company={model.company} {...props} />}
      </View>
    </View>
  );
}
