// The still life as a signed distance field. The floor is y = 0 and the camera looks along -z.
// A 390x844 crop shows x from -1.2 to 1.2.

const float TAU = 6.2831853;

const float WALL = 0.0, NICHE = 1.0, FLOOR = 2.0, STONE = 3.0, PORCELAIN = 4.0, GOLD = 5.0;
const float GLAZE = 6.0, LEAF = 7.0, PEARL = 8.0, CHROME = 9.0, ORANGE = 10.0;

const vec3 SCULPTURE_CENTER = vec3(0.05, 1.83, 0.0);
const vec3 VASE_BASE = vec3(-0.76, 0.0, 0.62);
const vec3 ORANGE_CENTER = vec3(0.8, 0.725, 0.62);

mat2 createRotation(float angle) {
  return mat2(cos(angle), sin(angle), -sin(angle), cos(angle));
}

// Each argument is (distance, material).
vec2 selectNearest(vec2 first, vec2 second) {
  return first.x < second.x ? first : second;
}

float intersectRounded(float first, float second, float radius) {
  vec2 distances = vec2(first, second) + radius;
  return min(max(distances.x, distances.y), 0.0) + length(max(distances, 0.0)) - radius;
}

float blendDistances(float first, float second, float radius) {
  float overlap = max(radius - abs(first - second), 0.0);
  return min(first, second) - overlap * overlap / (4.0 * radius);
}

float measureCylinder(vec3 point, float radius, float bottom, float top) {
  return intersectRounded(length(point.xz) - radius, max(bottom - point.y, point.y - top), 0.018);
}

vec2 measureBackdrop(vec3 point) {
  float arch = length(vec2(point.x - 0.05, max(point.y - 2.1, 0.0))) - 0.98;
  float wall = intersectRounded(point.z + 0.75, -arch, 0.02);
  float reeds = length(vec2(mod(point.x, 0.085) - 0.0425, max(point.z + 1.08, 0.0))) - 0.05;
  float trim = length(vec2(arch, point.z + 0.75)) - 0.024;
  return selectNearest(selectNearest(vec2(wall, WALL), vec2(reeds, NICHE)), vec2(trim, GOLD));
}

vec2 measurePedestal(vec3 point, float radius, float height, float fluteCount) {
  float fluteDepth = 0.016 * abs(sin(0.5 * fluteCount * atan(point.x, point.z)));
  float shaft = 0.85 * measureCylinder(point, radius - fluteDepth, -0.1, height - 0.05);
  float cap = measureCylinder(point, radius + 0.035, height - 0.07, height);
  float foot = measureCylinder(point, radius + 0.015, -0.1, 0.05);
  return selectNearest(vec2(min(shaft, cap), STONE), vec2(foot, GOLD));
}

// Three strands twisted around a ring, with a gold wire in each groove.
vec2 measureSculpture(vec3 point) {
  point.xz *= createRotation(0.42);
  vec2 section = vec2(length(point.xy) - 0.5, point.z);
  float angle = atan(section.y, section.x) + atan(point.y, point.x) * 5.0 / 3.0;
  angle = abs(mod(angle, TAU / 3.0) - TAU / 6.0);
  section = length(section) * vec2(cos(angle), sin(angle));
  float strands = length(section - vec2(0.105, 0.0)) - 0.132;
  float wire = length(section - 0.165 * vec2(0.5, 0.866)) - 0.014;
  return selectNearest(vec2(0.8 * strands, PORCELAIN), vec2(0.75 * wire, GOLD));
}

float measureVase(vec3 point) {
  float body = length((point - vec3(0.0, 0.29, 0.0)) * vec3(1.0, 0.85, 1.0)) - 0.265;
  float neck = measureCylinder(point, 0.052, 0.3, 0.9);
  float lip = length(vec2(length(point.xz) - 0.066, point.y - 0.9)) - 0.014;
  float ribs = sin(26.0 * atan(point.x, point.z) + 16.0 * point.y) * min(length(point.xz), 0.3);
  return 0.85 * blendDistances(blendDistances(body, neck, 0.2) + 0.014 * ribs, lip, 0.04);
}

// A palm frond: leaflets repeat along a circular arc that starts at the origin.
float measureFrond(vec3 point, float arcRadius, float stemLength) {
  vec2 fromArcCenter = point.xy + vec2(arcRadius, 0.0);
  float along = arcRadius * atan(fromArcCenter.y, fromArcCenter.x);
  float across = abs(length(fromArcCenter) - arcRadius);
  float stem = length(vec3(across, along - clamp(along, 0.0, stemLength), point.z)) - 0.007;

  float swept = along - 1.1 * across;
  float root = clamp(round(swept / 0.066), 4.0, round(stemLength / 0.066)) * 0.066;
  float leafletLength = 0.2 * sin(0.3 + 2.55 * root / stemLength);
  float halfWidth = 0.019 * sin(3.1416 * min(across / leafletLength, 1.0));
  float outline = max(0.67 * abs(swept - root) - halfWidth, across - leafletLength);
  float fold = 0.35 * min(abs(swept - root), 0.04) + 0.25 * min(across, 0.25);
  return 0.8 * min(stem, intersectRounded(outline, abs(point.z - fold) - 0.003, 0.002));
}

float measureNecklace(vec3 point) {
  float beadAngle = TAU / 26.0;
  float angle = round(atan(point.z, point.x) / beadAngle) * beadAngle;
  float radius = 0.4 + 0.035 * sin(3.0 * angle + 1.0);
  return length(point - vec3(radius * cos(angle), 0.049, radius * sin(angle))) - 0.049;
}

// Returns (distance, material).
vec2 measureScene(vec3 point) {
  vec2 nearest = selectNearest(vec2(point.y, FLOOR), measureBackdrop(point));
  nearest = selectNearest(nearest, measurePedestal(point - vec3(0.05, 0.0, 0.0), 0.43, 1.11, 34.0));
  nearest = selectNearest(nearest, measurePedestal(point - vec3(0.8, 0.0, 0.62), 0.27, 0.52, 24.0));
  nearest = selectNearest(nearest, measureSculpture(point - SCULPTURE_CENTER));
  nearest = selectNearest(nearest, vec2(measureVase(point - VASE_BASE), GLAZE));

  vec3 frondPoint = point - VASE_BASE - vec3(0.0, 0.85, 0.0);
  frondPoint.xz *= createRotation(0.35);
  nearest = selectNearest(nearest, vec2(measureFrond(frondPoint, 3.6, 1.25), LEAF));

  nearest = selectNearest(nearest, vec2(length(point - ORANGE_CENTER) - 0.21, ORANGE));
  nearest = selectNearest(nearest, vec2(length(point - vec3(-0.07, 0.23, 1.28)) - 0.23, CHROME));
  nearest = selectNearest(nearest, vec2(length(point - vec3(0.66, 0.11, 1.5)) - 0.11, GOLD));
  return selectNearest(nearest, vec2(measureNecklace(point - vec3(-0.1, 0.0, 1.35)), PEARL));
}
