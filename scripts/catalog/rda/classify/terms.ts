/** Name segments that do not make an everyday food unusual. Model-labelled. */
export const ORDINARY_SEGMENTS: readonly string[] = [
  '녹색', // Green
  '초록색', // Green
  '적색', // Red
  '빨간색', // Red
  '노란색', // Yellow
  '주황색', // Orange
  '흰색', // White
  '하얀색', // White
  '자색', // Purple
  '뿌리', // Root
  '뿌리줄기', // Rhizome
  '도정', // Polished
  '완숙', // Ripe
  '껍질 포함', // With skin
  '씨 포함', // With seeds
  '고형물', // Drained solids
  '살코기', // Lean
  '난백', // Egg white
  '난황', // Egg yolk
  '유지', // In oil
  '소금첨가', // With salt
  '수입산', // Imported
  '양식', // Farmed
  '유기재배', // Organic
  '배지재배', // Grown on a substrate
  '개량', // Factory-made
  '캔', // In a can
];

/** Words for a treatment that can add sugar to a single-ingredient food. Model-labelled. */
export const SEASONED_WORDS: readonly string[] = [
  '가당', // Sweetened
  '설탕', // Sugar
  '잼', // Jam
  '넥타', // Nectar
  '조미', // Seasoned
  '양념', // Marinated
  '조림', // Simmered in sauce, or canned
  '조린것', // Simmered in sauce
  '튀긴것', // Deep-fried
  '훈제', // Smoked
  '젓갈', // Salt-fermented
  '액젓', // Fish sauce
];

/** Words for added nutrients, and for products that are fortified as a rule. Model-labelled. */
export const FORTIFIED_WORDS: readonly string[] = [
  '강화', // Fortified
  '칼슘 첨가', // Calcium added
  '식이섬유 첨가', // Fiber added
  '비타민 함유', // With vitamins
  '비타민C 함유', // With vitamin C
  '타우린 함유', // With taurine
  '시리얼', // Breakfast cereal
  '단계', // Infant formula stage
  '단백질 보충제', // Protein supplement
];

/** Entries with a value many times that of the same food elsewhere, which would lead a ranking. */
export const DOUBTFUL_NAMES: readonly string[] = [
  '아스파라거스, 통조림', // Canned asparagus: iron
  '물냉이, 생것', // Raw watercress: iron
  '콜라비, 생것', // Raw kohlrabi: thiamin
];
