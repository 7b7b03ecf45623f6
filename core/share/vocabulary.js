// Part of link format 1, and frozen with it: see dictionary.js. Rarer words come first.
const words = (list) => list.replace(/\n */g, '').split('|');

export const NAMES = words(`
  My timetable|Timetable|Schedule|Semester 1|Spring term|Summer|Autumn|Fall 202|Winter|Year 1|Grade
  |내 시간표|여름방학|겨울방학|1학년 2학기|2학년 1학기|3학년 1반|マイ時間割|私の時間割|夏休み|春学期|秋学期
  |年度 前期|年度 後期|1年2組`);

export const WORD_PARTS = words(`
  Introduction to |Principles of |Fundamentals of |Advanced |Applied |International |Academic Writing
  | Engineering| Management| Systems| Analysis| Theory| Methods| Research| Development| Communication
  | Technology| Studies| Education| Language| Mathematics| Structures| Networks| Project| Practice
  | Lecture| Tutorial| Seminar| Laboratory| Training| Meeting| Building| Centre| Center| Club| and
  |개론|원론|의 이해|입문|기초|실습|실험|설계|세미나|공학|경영|경제|컴퓨터|프로그래밍|데이터|시스템|디자인|글쓰기
  |커뮤니케이션|심리학|통계학|교육|문화|현대|대학|일반|고급|연구|분석|회화|방과후|수업|활동|교실|강의실|공학관|센터
  |概論|入門|基礎|演習|実習|実験|講義|特論|応用|総合|現代|国際|文化|工学|科学|経済学|経営学|心理学|統計学|社会学
  |法学|哲学|教育|力学|解析学|システム|デザイン|データ|キャリア|スポーツ|コンピュータ|リテラシー|プログラミング
  |コミュニケーション|ゼミナール|ドイツ語|フランス語|中国語|韓国語|日本語|初級|中級|号館|講義室|教室|棟|Ⅰ|Ⅱ|Ⅲ`);

export const LOCATIONS = words(`
  Auditorium|Cafeteria|Workshop|Office|Online|Home|Pool|Field|Studio|Library|Main Hall|Sports Hall
  |Music Room|Classroom|Gym|Lab 1|Room 10|Room 20
  |도서관|급식실|강당|운동장|컴퓨터실|미술실|음악실|과학실|체육관|교실
  |オンライン|図書室|グラウンド|校庭|家庭科室|美術室|音楽室|理科室|体育館|教室`);

export const TITLES = words(`
  Accounting|Marketing|Finance|Business|Law|Politics|Philosophy|Sociology|Psychology|Economics
  |Statistics|Calculus|Linear Algebra|Geometry|Algorithms|Programming|Database|Computer Science
  |Literature|Latin|Chinese|Japanese|Korean|German|Spanish|French|Phonics|Spelling|Writing|Reading
  |Football|Soccer|Basketball|Tennis|Swimming|Yoga|Dance|Piano|Work|Homework|Study|Homeroom|Assembly
  |Registration|Break|Lunch|Health|Design|Drama|Religious Studies|Social Studies|Computing
  |Physical Education|PE|Art|Music|Geography|History|Physics|Chemistry|Biology|Science|Math|Maths
  |English
  |アルバイト|部活|塾|ピアノ|水泳|英会話|昼休み|給食|掃除|朝の会|ホームルーム|線形代数|微分積分|総合的な探究の時間
  |現代の国語|言語文化|論理国語|現代文|古典|論理・表現|英語コミュニケーション|歴史総合|日本史|世界史|地理|公共|情報
  |物理|化学|生物|地学|外国語|書写|図工|生活|学活|道徳|総合|技術|家庭|美術|音楽|保健体育|体育|社会|理科|算数|英語
  |数学|国語
  |아르바이트|태권도|피아노|수영|논술|독서|자습|학원|점심|자율|동아리|진로|창체|창의적 체험활동|스포츠|보건|한문
  |일본어|중국어|정보|기술·가정|기가|실과|생활과 윤리|사회·문화|한국지리|세계사|확률과 통계|미적분|기하|화법과 작문
  |언어와 매체|문학|지구과학|생명과학|화학|물리학|통합사회|통합과학|한국사|역사|도덕|미술|음악|체육|사회|과학|영어
  |수학|국어`);
