import { oncePerText } from '../numbers.js';
import { subjectKey } from '../text.js';

const ENGLISH = `Accounting, Algebra, Art, Assembly, Biology, Business, Calculus, Chemistry, Chinese,
Citizenship, Civics, Computing, Dance, Design, Drama, Economics, Engineering, English, French,
Games, Geography, Geometry, German, Grammar, Handwriting, Health, Hindi, History, Homeroom,
Humanities, Italian, Japanese, Korean, Language, Latin, Library, Literacy, Literature, Math,
Mathematics, Maths, Music, Numeracy, Philosophy, Phonics, Physics, Politics, Programming, Project,
Psychology, Reading, Registration, Religion, Science, Seminar, Skills, Sociology, Spanish, Spelling,
Sport, Sports, Statistics, Studies, Swimming, Technology, Tutorial, Workshop, Writing, Lab, Lecture,
Laboratory, Education, Physical, Computer, Social, Introduction, Principles, Management, Systems,
Advanced, Algorithms, Analysis, Anatomy, Applied, Architecture, Artificial, Circuits, Communication,
Database, Development, Differential, Digital, Discrete, Electrical, Electronics, Environmental,
Equations, Ethics, Finance, Foundations, Fundamentals, Information, Intelligence, Learning, Linear,
Logic, Machine, Marketing, Mechanics, Methods, Networks, Operating, Organic, Practical, Probability,
Religious, Research, Security, Software, Structures, Technical, Theory, Training, Pilates, Yoga,
PE, RE, DT, ICT, PSHE`;

const KOREAN = `국어 수학 영어 과학 사회 역사 도덕 체육 음악 미술 기술 가정 기가 정보 한문 진로 창체 자율
동아리 봉사 보건 실과 통합 안전 독서 문학 화법 작문 언어 매체 화작 언매 미적분 미적 기하 확통 물리 화학 생물
생명 지구 지학 지리 윤리 경제 정치 법 한국 한국사 세계사 국사 통사 통과 과탐 사문 생윤 윤사 한지 세지 정법
중국어 일본어 일어 독일어 프랑스어 스페인어 스포츠 논술 철학 심리학 교육학 환경 연극 자습 조회 종례 학활 영독
영회 통합사회 통합과학 생명과학 지구과학 물리학 기술가정 사회문화 과학탐구실험 확률과통계 생활과윤리 한국지리
세계지리 영어회화 바른생활 즐거운생활 슬기로운생활 주제선택 진로와직업 컴퓨터 코딩 요가 필라테스 수영 발레
개론 원론 이론 실험 실습 연습 입문 기초 응용 일반 고급 심화 특강 세미나 이해 설계 분석 연구 방법 관리 대학 현대
세계 인간 문화 예술 교육 심리 행정 경영 회계 재무 금융 무역 국제 마케팅 통계 확률 선형 대수 해석 이산 미분 적분
방정식 공학 역학 전자 전기 기계 재료 유기 분자 세포 생리 해부 간호 의학 건축 회로 논리 신호 통신 제어 구조 자료
운영 체제 인공 지능 학습 보안 그래픽 디지털 데이터 베이스 시스템 네트워크 프로그래밍 알고리즘 소프트웨어 디자인
미디어 콘텐츠 프로젝트 캡스톤 모바일 인터넷 커뮤니케이션 글쓰기 읽기 쓰기 토론 발표 사고 표현 창의 창업 채플
회화 문법 독해 영문 국문 활동 생활 탐구 운동 건강 상담 복지 발달 아동 초등 중등 교양 전공 피아노 태권도 댄스`;

const JAPANESE = `国語 算数 数学 理科 社会 英語 音楽 図工 体育 家庭 道徳 生活 総合 学活 学級 書写 読書 美術
技術 保健 保体 情報 歴史 地理 公民 公共 物理 化学 生物 地学 古典 古文 漢文 現代文 日本史 世界史 倫理 政経 書道
外国語 図画工作 家庭科 保健体育 特別活動 外国語活動 学級活動 委員会 クラブ 英会話 朝の会 自習 探究 こくご さんすう
せいかつ おんがく たいいく ずこう どうとく がっかつ 実験 演習 実習 概論 入門 基礎 応用 特論 講義 講読 研究 理論
微分 積分 線形 代数 解析 幾何 統計 確率 力学 電磁気 工学 科学 経済 経営 法学 憲法 民法 哲学 心理 教育 文学 文化
言語 政治 国際 環境 設計 製図 回路 電気 電子 機械 計算 数値 処理 通信 制御 材料 構造 表現 健康 中国語 韓国語 会計
データ システム プログラミング コンピュータ ネットワーク アルゴリズム コミュニケーション デザイン スポーツ ゼミ
セミナー キャリア メディア リテラシー ソフトウェア インタフェース インターフェース セキュリティ ウェブ ドイツ語
現代 近代 日本 西洋 東洋 人間 地域 都市 産業 企業 金融 財政 簿記 政策 行政 福祉 看護 医療 栄養 生命 分子 有機 無機
生理 解剖 建築 計画 分析 離散 論理 信号 画像 知能 学習 認知 発達 思想 宗教 芸術 文法 作文 読解 会話 初級 中級 上級
総論 各論 原論 概説 方法 卒業 専門 教養 教職 指導 流体 量子 方程式 としょ りか しゃかい えいご そうごう しょしゃ
フランス語 スペイン語 マーケティング マネジメント ビジネス プロジェクト ミクロ マクロ ライティング リーディング`;

/** Common school subjects, and the words that course names are made of. */
export const SUBJECTS = [ENGLISH, KOREAN, JAPANESE].flatMap((list) => list.split(/[,\s]+/));

const KEYS = new Set(SUBJECTS.map(subjectKey));

/** A subject may carry its level: "수학2", "数学Ⅱ", "영어A". */
const LEVEL = /(?<=\P{ASCII})\s?(\d|[A-C]|(I{1,3}|[Ⅰ-Ⅳ])[A-C]?)$|\s\d$/u;

const stemOf = oncePerText((title) => subjectKey(title.replace(LEVEL, '')));

export const isSubject = (title) => KEYS.has(stemOf(title));

const KNOWN_WORD = new RegExp(
  [...KEYS]
    .filter((key) => key.length > (/\w/.test(key) ? 3 : 1))
    .sort((a, b) => b.length - a.length)
    .join('|'),
  'g',
);

/** How much of a title, from 0 to 1, is made of known words. */
export const knownShare = oncePerText((title) => {
  const letters = stemOf(title).replace(/[^\p{L}]/gu, '');
  const unknown = letters.replace(KNOWN_WORD, ' ').replace(/ [학론및와과의学論との]| /g, '');
  return letters ? 1 - unknown.length / letters.length : 0;
});

export const isFamiliar = (title) => knownShare(title) > 0.85;
