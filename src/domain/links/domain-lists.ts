import { splitWords } from '../text/split-words';

/** Redirection services that anyone can use. */
export const SHORTENER_DOMAINS = new Set(
  splitWords(`bit.ly bitly.com bitly.ws bit.do j.mp tinyurl.com tiny.cc tiny.one t.co goo.gl goo.su
    ow.ly is.gd v.gd buff.ly rebrand.ly rb.gy cutt.ly cutt.us shorturl.at shorturl.ac short.gy t.ly
    s.id u.to x.co qrco.de lnkd.in linktr.ee surl.li clck.ru shrtco.de soo.gd urlz.fr 2ly.link
    did.li gg.gg lc.cx tr.ee n9.cl reurl.cc ln.run page.link snip.ly bl.ink ouo.io adf.ly
    encurtador.com.br shorturl.asia shorturl.gg shorter.me short.io tinu.be urlr.me han.gl me2.do
    kutt.it shorte.st qrs.ly me-qr.com taplink.cc`),
);

/** Services that give each business customer a subdomain, which is therefore not an imitation. */
export const BUSINESS_LINK_SERVICE_DOMAINS = new Set(
  splitWords(`app.link onelink.me smart.link sng.link go.link adj.st attn.tv pscr.pt klv3.io
    narvar.com aftership.com shiprocket.co clickpost.in myshopify.com qualtrics.com medallia.com
    zendesk.com billdesk.com`),
);

export const CHAT_HOSTNAMES = new Set(
  splitWords(`wa.me wa.link api.whatsapp.com chat.whatsapp.com t.me telegram.me telegram.dog line.me
    signal.me`),
);

/** Domains on which anyone can publish a page, so that the owner's reputation does not apply. */
export const FREE_HOSTING_DOMAINS = new Set(
  splitWords(`web.app firebaseapp.com herokuapp.com netlify.app vercel.app pages.dev workers.dev
    r2.dev github.io glitch.me repl.co replit.app onrender.com ngrok.io ngrok.app ngrok-free.app
    trycloudflare.com duckdns.org ddns.net 000webhostapp.com weebly.com weeblysite.com wixsite.com
    blogspot.com wordpress.com webnode.com godaddysites.com webflow.io azurewebsites.net
    amazonaws.com appspot.com jimdo.com jimdofree.com jimdosite.com webs.com wix.com yolasite.com
    mystrikingly.com site123.me carrd.co surge.sh framer.app tilda.ws ucoz.com altervista.org
    hopto.org zapto.org serveo.net pantheonsite.io cloudfront.net co.vu co.nf eu.org ru.com sa.com
    za.com us.com uk.com eu.com it.com us.to dynv6.net mooo.com myftp.org sytes.net rf.gd epizy.com
    infinityfreeapp.com wuaze.com atwebpages.com neocities.org notion.site fly.dev railway.app`),
);

/** Hosts of a trusted domain whose pages and forms are written by its users. */
export const USER_CONTENT_HOSTNAMES = new Set(
  splitWords('sites.google.com script.google.com forms.gle forms.office.com'),
);

/** Sites that people share with each other. */
export const POPULAR_DOMAINS = new Set(
  splitWords(`youtube.com youtu.be google.com g.co g.page apple.com icloud.com instagram.com
    facebook.com fb.me fb.watch x.com twitter.com tiktok.com reddit.com linkedin.com pinterest.com
    pin.it spotify.com spotify.link wikipedia.org imdb.com github.com zoom.us microsoft.com
    dropbox.com yelp.com zillow.com redfin.com airbnb.com etsy.com eventbrite.com evite.com
    partiful.com calendly.com opentable.com resy.com nytimes.com cnn.com bbc.com bbc.co.uk espn.com
    npr.org theguardian.com washingtonpost.com ndtv.com thehindu.com indiatimes.com cricbuzz.com
    espncricinfo.com allrecipes.com alltrails.com strava.com splitwise.com signupgenius.com
    gofundme.com imgur.com twitch.tv vimeo.com doodle.com dailymotion.com nextdoor.com
    wetransfer.com craigslist.org meetup.com tripadvisor.com goodreads.com soundcloud.com
    medium.com substack.com theknot.com zola.com steampowered.com`),
);

/** Services through which clinics, schools, landlords and shops send forms, bills and tracking. */
export const VENDOR_DOMAINS = new Set(
  splitWords(`healow.com doxy.me mychart.com mychart.org athenahealth.com followmyhealth.com
    phreesia.com phreesia.net klara.com nexhealth.com solutionreach.com demandforce.com
    getweave.com lumahealth.io simplepractice.com clientsecure.me janeapp.com intakeq.com tebra.com
    kareo.com patientfusion.com solvhealth.com instamed.com peryourhealth.com mydocbill.com
    teladoc.com onemedical.com petdesk.com vetsource.com
    remind.com parentsquare.com classdojo.com schoolmessenger.com powerschool.com seesaw.me
    mybrightwheel.com procareconnect.com myschoolbucks.com teamsnap.com
    rentcafe.com securecafe.com appfolio.com managebuilding.com residentportal.com
    activebuilding.com buildinglink.com luxerone.com parcelpending.com showingtime.com
    getjobber.com housecallpro.com servicetitan.com tekmetric.com shopmonkey.io xtime.com
    mykaarma.com vagaro.com mindbodyonline.com booksy.com fresha.com glossgenius.com styleseat.com
    schedulicity.com acuityscheduling.com zenoti.com sevenrooms.com exploretock.com waitwhile.com
    podium.com birdeye.com pressganey.com clover.com toasttab.com chownow.com olo.com
    invoicecloud.com paymentus.com paynearme.com pushpay.com tithe.ly churchcenter.com actblue.com
    winred.com onfleet.com onf.lt dispatchtrack.com parkmobile.io spothero.com checkr.com
    nixle.us everbridge.net evb.gg smart911.com duosecurity.com
    sihub.in ccavenue.com khatabook.com vyaparapp.in mybillbook.in petpooja.com mygate.com`),
);

export const POPULAR_HOSTNAMES = new Set(splitWords('maps.app.goo.gl photos.app.goo.gl'));

/** Suffixes whose registry verifies that the owner is a government, a bank or a school. */
export const RESTRICTED_SUFFIXES = new Set(
  splitWords(`gov mil edu bank sbi gov.in nic.in bank.in ac.in edu.in gov.uk nhs.uk ac.uk gov.au
    edu.au gov.sg edu.sg gc.ca govt.nz gov.ie gov.za gov.ae gov.sa gov.my gov.ph gov.hk gov.br
    gov.pt gov.it gov.pl gov.gr gov.tr gouv.fr gob.es gob.mx go.jp go.kr go.id go.th go.ke`),
);

/** Cheap top-level domains that abuse reports list most often. */
export const ABUSED_TOP_LEVEL_DOMAINS = new Set(
  splitWords(`xyz top vip icu cfd sbs cyou cc tk ml ga cf gq pw su ws buzz click link live
    work rest bond win xin monster quest lol mom cam fit loan men date bid stream site online
    website space fun world life today help support info biz club pro asia best autos beauty
    hair skin homes pics boats digital services center email ltd wang ren qpon`),
);

/** Words that phishing hostnames use to look official. */
export const PHISHING_HOSTNAME_WORDS = splitWords(`secur verif login logon signin account update
  confirm auth alert support helpdesk refund claim reward prize redeliver resched parcel unlock
  restore recover billing kyc toll payee cancel review notice`);
