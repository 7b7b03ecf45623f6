const list = (text) => text.split(/,\s*/);

/** What timetables say in each language. Many of the courses are unknown to the reader's own list. */
export const VOCABULARY = {
  en: {
    fonts: ['DejaVu Sans', 'DejaVu Serif', 'Noto Sans CJK JP'],
    heading: 'Class Timetable 2027',
    days: [
      list('Mon, Tue, Wed, Thu, Fri, Sat'),
      list('Monday, Tuesday, Wednesday, Thursday, Friday, Saturday'),
      list('MON 12, TUE 13, WED 14, THU 15, FRI 16, SAT 17'),
    ],
    periods: ['#', 'Period #', 'P#'],
    school: list(
      'Maths, English, Science, History, Art, Music, PE, French, Drama, DBMS, ICT, RE, Geography, Food Tech',
    ),
    courses:
      list(`Linear Algebra, Organic Chemistry, Data Structures, World History, Microeconomics,
      Signals and Systems, Creative Writing, CS 2110, Fluid Mechanics, Intro to Psychology, Ethics,
      Corporate Tax Law, Human Computer Interaction, Calculus II, Medieval Europe, Film & Media`),
    rooms: list('Room 12, B204, LT-3, Room 7A, ENG 101, Hall C, S14, Baker 220, Sports Hall'),
    teachers: list('Mr Evans, Ms Patel, Dr. Okafor, Mrs Lee, J. Novak, Sarah Klein, Tom Ng'),
    kinds: list('Lecture, Tutorial, Seminar'),
    weeks: [list('Week A, Week B'), list('Week 1, Week 2'), list('Odd week, Even week')],
    menu: list('Home, My courses, Timetable, Exams 2, Messages, Sign out'),
    hour: (hour, morning) => `${hour} ${morning ? 'AM' : 'PM'}`,
    lunch: 'LUNCH',
    columns: list('Code, Course title, Schedule, Room, Instructor'),
  },
  ko: {
    fonts: ['Noto Sans CJK KR', 'Noto Serif CJK KR'],
    heading: '2학년 3반 시간표',
    days: [list('월, 화, 수, 목, 금, 토'), list('월요일, 화요일, 수요일, 목요일, 금요일, 토요일')],
    periods: ['#', '#교시'],
    school: list(
      '국어, 수학, 영어, 과학, 사회, 체육, 음악, 미술, 도덕, 창체, 한국사, 중국어, 영어B, 텃밭, 방송댄스',
    ),
    courses:
      list(`자료구조, 선형대수학, 미시경제원론, 대학글쓰기, 컴퓨터네트워크, 일반물리학실험, 현대사회와윤리,
      회계원리, C프로그래밍, 유기화학1, 서양미술의이해, 캡스톤디자인, 노동법, 식품위생학, 영화로 읽는 동아시아`),
    rooms: list('공학관 301, 302호, 인문204, 본관 B101, 새천년관 512, IT-405, 제2과학관 103'),
    teachers: list('김민수, 이서연, 박지훈, 최유진, 남궁현, 오세영'),
    kinds: list('전필, 전선, 교양'),
    weeks: [list('A주, B주'), list('홀수 주, 짝수 주')],
    menu: list('홈, 수강신청, 시간표, 성적조회, 공지사항, 로그아웃'),
    hour: (hour, morning) => `${morning ? '오전' : '오후'} ${hour}시`,
    lunch: '점심시간',
    columns: list('학수번호, 교과목명, 강의시간, 강의실, 담당교수'),
  },
  ja: {
    fonts: ['Noto Sans CJK JP', 'Noto Serif CJK JP'],
    heading: '前期 時間割',
    days: [list('月, 火, 水, 木, 金, 土'), list('月曜日, 火曜日, 水曜日, 木曜日, 金曜日, 土曜日')],
    periods: ['#', '#限', '#時間目'],
    school: list(
      '国語, 算数, 理科, 社会, 英語, 体育, 音楽, 図工, 道徳, 総合, 家庭科, 数学Ⅱ, 英語A, 合唱',
    ),
    courses:
      list(`線形代数学, ミクロ経済学, プログラミング演習, 日本国憲法, 有機化学, 西洋美術史, 基礎ゼミ,
      情報リテラシー, 認知心理学, 熱力学B, フランス語初級, 都市計画論, 刑法総論, 映像と社会, 食品衛生学`),
    rooms: list('A101, 201教室, 3号館302, 講義室B, N-204, 大講義室, 南2-31'),
    teachers: list('山田 太郎, 佐藤 花子, 鈴木先生, 森 健一, 堀内 直美, 梶原'),
    kinds: list('必修, 選択, 対面'),
    weeks: [list('A週, B週'), list('第1週, 第2週')],
    menu: list('ホーム, 履修登録, 時間割, 成績照会, お知らせ, ログアウト'),
    hour: (hour, morning) => `${morning ? '午前' : '午後'}${hour}時`,
    lunch: '昼休み',
    columns: list('コード, 科目名, 曜日・時限, 教室, 担当'),
  },
};
